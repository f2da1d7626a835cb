{% extends "admin/change_form.html" %}
{% load console i18n %}

{% block content %}
  {% if original.conflict_codes %}
    <p class="banner accent-danger" role="status">
      {% symbol "cloud_off" %}
      <span>{% translate "Saved offline, with a conflict:" %} {{ original.conflict_codes|describe_conflicts }}</span>
    </p>
  {% endif %}
  <div class="console-details">
    {{ block.super }}
    {% if original %}<aside class="console-stack">{% block aside %}{% endblock %}</aside>{% endif %}
  </div>
{% endblock %}
