{% extends "portal/base.html" %}
{% load i18n static %}

{% block title %}{% translate "Sign in" %}{% endblock %}

{% block head %}<script type="module" src="{% static 'portal/js/signInPage.js' %}"></script>{% endblock %}

{% block content %}
  <div class="stack centered-block">
    {% include "portal/_brand.html" %}
    <div class="card stack text-center">
      <h2 class="heading">{% translate "Welcome home" %}</h2>
      <p class="text-secondary">{% translate "Continue to open the resident portal. This browser will keep you signed in." %}</p>
    </div>
  </div>
{% endblock %}

{% block footer %}
  <footer class="page-footer">
    <form method="post" action="{{ request.path }}">
      {% csrf_token %}
      <input type="hidden" name="token" id="token">
      <button class="button" id="continue-button" disabled>{% translate "Continue" %}</button>
    </form>
  </footer>
{% endblock %}
