{% extends "admin/base_site.html" %}
{% load console i18n static %}

{% block extrastyle %}<link rel="stylesheet" href="{% static 'console/css/dashboard.css' %}" />{% endblock %}

{% block content %}
  {% url "admin:visits_visit_changelist" as visits_url %}
  {% url "admin:parcels_parcel_changelist" as parcels_url %}
  <div class="console-stack">
    <div>
      <h2 class="console-title">{{ request.complex }}</h2>
      <p class="row-subtitle">{{ today_start|date:"l"|capfirst }}, {{ today_start|date }}</p>
    </div>
    {% include "console/_paused_banner.html" with original=request.complex %}
    {% if completed_step_count < setup_steps|length %}{% include "console/dashboard/_checklist.html" %}{% endif %}
    {% include "console/dashboard/_figures.html" %}
    <div class="dashboard-panels">
      {% if request.complex.plan_access %}
        {% include "console/dashboard/_entries.html" %}
        {% include "console/dashboard/_inside.html" %}
      {% endif %}
      {% if request.complex.plan_parcels %}{% include "console/dashboard/_parcels.html" %}{% endif %}
      {% include "console/dashboard/_conflicts.html" %}
    </div>
  </div>
{% endblock %}
