{% extends "portal/status_base.html" %}
{% load i18n portal %}

{% block title %}{% translate "Check your email" %}{% endblock %}

{% block hero %}
  <span class="icon-tile">{% icon "mail" %}</span>
  <h1 class="display">{% translate "Check your email" %}</h1>
  <p>{% blocktranslate %}If <strong>{{ email }}</strong> belongs to a resident, a sign-in link is on its way.{% endblocktranslate %}</p>
{% endblock %}

{% block details %}
  <p class="text-secondary text-center">{% translate "Nothing there? Look in your spam folder, or ask your administration which address it has for you." %}</p>
{% endblock %}

{% block actions %}
  <a class="button button-outline" href="{% url 'portal:sign-in' %}">{% translate "Use another address" %}</a>
{% endblock %}
