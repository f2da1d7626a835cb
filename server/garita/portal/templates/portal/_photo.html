{% load i18n %}
<button class="photo-button" type="button" data-opens-photo>
  <img class="{{ class }}" {% if photo_url %}src="{{ photo_url }}"{% endif %} alt="{% translate 'Photo' %}" loading="lazy">
</button>
