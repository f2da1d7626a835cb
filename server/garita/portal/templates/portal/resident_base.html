{% extends "portal/base.html" %}
{% load static %}

{% block scripts %}
  <script type="module" src="{% static 'portal/js/residentPage.js' %}"></script>
  {% if resident.unit.complex.plan_call_app %}
    {% include "portal/_call.html" with complex=resident.unit.complex %}
  {% endif %}
{% endblock %}
