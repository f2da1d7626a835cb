{% extends "console/accounts/base.html" %}
{% load i18n %}

{% block heading %}{% translate "This link no longer works" %}{% endblock %}
{% block introduction %}{% translate "It was already used, or it is more than three days old." %}{% endblock %}
{% block links %}<a class="console-button filled" href="{% url 'admin_password_reset' %}">{% translate "Get a new link" %}</a>{% endblock %}
