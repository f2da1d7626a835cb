{% extends "portal/base.html" %}
{% load i18n portal static %}

{% block title %}{% translate "Guest pass" %} · {{ guest_pass.complex.name }}{% endblock %}
{% block accent %}accent-access{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'portal/css/passes.css' %}">
  <script type="module" src="{% static 'portal/js/guestPage.js' %}"></script>
{% endblock %}

{% block content %}
  <div class="field text-center">
    <p class="label" id="pass-caption">{% translate "Guest pass" %} · {{ guest_pass.complex.name }}</p>
    <h1 class="display">{{ guest_pass.guest_name }}</h1>
  </div>
  <div class="stack" id="pass" data-refreshed>
    {% if guest_pass.complex.is_paused or not guest_pass.complex.plan_access %}
      {% include "portal/_banner.html" with text=_("The gatehouse is not scanning passes right now. Contact your host before you go.") accent="warning" %}
    {% endif %}
    {% include "portal/_pass.html" %}
  </div>
{% endblock %}

{% block footer %}
  <footer class="page-footer" id="pass-actions" data-refreshed>
    {% if has_qr_code %}
      {# The image outlives the day, so its dates are absolute. #}
      <button
        class="button"
        id="save-button"
        data-file-name="{{ guest_pass.complex.name|slugify }}-{{ guest_pass.guest_name|slugify }}.png"
        data-unit="{% translate 'Host unit' %}: {{ guest_pass.unit.label }}"
        data-window="{{ guest_pass.valid_from|date:'j M, H:i' }} – {{ guest_pass.valid_to|date:'j M Y, H:i' }}"
      >{% icon "download-outline" %}{% translate "Save image" %}</button>
    {% endif %}
  </footer>
{% endblock %}
