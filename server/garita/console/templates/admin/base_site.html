{% extends "admin/base_site.html" %}

{% block responsive %}
  {{ block.super }}
  {# Unfold hides the page until its scripts have run, which would otherwise flash white. #}
  <meta name="color-scheme" content="dark" />
{% endblock %}
