{% load console i18n %}
{% if original.is_paused %}
  <p class="banner accent-warning" role="status">
    {% symbol "pause_circle" %}
    {% blocktranslate with reason=original.pause_reason %}The service is paused. Guards see: “{{ reason }}”{% endblocktranslate %}
  </p>
{% endif %}
