{% extends "console/details/base.html" %}
{% load console i18n portal %}

{% block aside %}
  <section class="card qr-card">
    {% with appearance=original|get_pass_appearance %}
      <span class="pill accent-{{ appearance.accent }}">{{ appearance.label }}</span>
    {% endwith %}
    {% if original.status == "active" %}
      {% qr_code original.token original.guest_name %}
      <p class="console-code">{{ original.token|group_digits }}</p>
      <p class="row-subtitle">{% translate "Send the guest this link, which shows the QR:" %}</p>
      <a class="console-link" href="{{ guest_url }}" target="_blank">{{ guest_url }}</a>
    {% else %}
      <p>{% translate "This pass no longer admits anybody." %}</p>
    {% endif %}
  </section>
{% endblock %}
