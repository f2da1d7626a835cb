{% load i18n %}
<dialog class="sheet" id="confirm-sheet" aria-labelledby="confirm-title">
  <form class="stack" method="post" action="{{ action_url }}">
    {% csrf_token %}
    <h2 class="heading" id="confirm-title">{{ title }}</h2>
    <p class="text-secondary">{{ text }}</p>
    <button class="button accent-danger">{{ action_label }}</button>
    <button class="button button-outline" type="button" data-closes-dialog autofocus>{% translate "Cancel" %}</button>
  </form>
</dialog>
