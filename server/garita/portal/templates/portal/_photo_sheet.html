{% load i18n %}
<dialog class="sheet" id="photo-sheet" aria-label="{% translate 'Photo' %}">
  <div class="stack">
    <img class="sheet-photo" alt="{% translate 'Enlarged photo' %}">
    <button class="button button-outline" data-closes-dialog>{% translate "Close" %}</button>
  </div>
</dialog>
