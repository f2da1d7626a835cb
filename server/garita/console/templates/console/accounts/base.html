{% extends "unfold/layouts/unauthenticated.html" %}
{% load static %}

{% block title %}Garita{% endblock %}

{% block content %}
  <main class="console-stack console-account">
    <img src="{% static 'portal/icon.svg' %}" alt="Garita" width="64" height="64" />
    <div>
      <h1 class="console-title">{% block heading %}{% endblock %}</h1>
      <p class="row-subtitle">{% block introduction %}{% endblock %}</p>
    </div>
    {% if form %}
      {% for error in form.non_field_errors %}<p class="banner accent-danger" role="alert">{{ error }}</p>{% endfor %}
      <form method="post" novalidate>
        {% csrf_token %}
        {% for field in form %}{% include "unfold/helpers/field.html" %}{% endfor %}
        <button class="console-button filled">{% block submit_label %}{% endblock %}</button>
      </form>
    {% endif %}
    {% block links %}{% endblock %}
  </main>
{% endblock %}
