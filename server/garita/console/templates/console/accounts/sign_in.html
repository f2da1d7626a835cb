{% extends "console/accounts/base.html" %}
{% load i18n %}

{% block heading %}Garita{% endblock %}
{% block introduction %}{% translate "The administration console of your complex" %}{% endblock %}
{% block submit_label %}{% translate "Sign in" %}{% endblock %}
{% block links %}<a class="console-link" href="{% url 'admin_password_reset' %}">{% translate "Forgot your password?" %}</a>{% endblock %}
