{% load console i18n %}
{% if photo or is_missing %}
  <figure class="console-photo">
    {% if not photo %}
      <p class="console-placeholder">{% symbol "cloud_off" %}{% translate "The device has not sent this photo." %}</p>
    {% elif photo.is_expired %}
      <p class="console-placeholder">{% symbol "history" %}{% translate "This photo has expired." %}</p>
    {% else %}
      {% url "admin:photo" photo.id as photo_url %}
      <a href="{{ photo_url }}" target="_blank"><img src="{{ photo_url }}" alt="{% translate 'Open at full size' %}" /></a>
    {% endif %}
    <figcaption class="row-subtitle">{{ label }}</figcaption>
  </figure>
{% endif %}
