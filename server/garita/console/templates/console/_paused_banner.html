{% load console i18n %}
{% with complex=original|default:request.complex %}
  {% if complex.is_paused and not add %}
    <p class="banner accent-warning" role="status">
      {% symbol "pause_circle" %}
      <span>{% blocktranslate with reason=complex.pause_reason %}The service is paused. Guards see: “{{ reason }}”{% endblocktranslate %}</span>
    </p>
  {% endif %}
{% endwith %}
