{% extends "portal/_field.html" %}
{% load i18n portal %}

{% block control %}
  <div class="inline-controls">
    <button class="icon-button" type="button" data-step="-1" aria-label="{% translate 'One less' %}">{% icon "remove" %}</button>
    {{ field }}
    <button class="icon-button" type="button" data-step="1" aria-label="{% translate 'One more' %}">{% icon "add" %}</button>
  </div>
{% endblock %}
