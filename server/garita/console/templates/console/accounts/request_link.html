{% extends "console/accounts/base.html" %}
{% load i18n %}

{% block heading %}{% translate "Forgot your password?" %}{% endblock %}
{% block introduction %}{% translate "Guards and administrators get a link to choose a new one." %}{% endblock %}
{% block submit_label %}{% translate "Send me a link" %}{% endblock %}
{% block links %}<a class="console-link" href="{% url 'admin:login' %}">{% translate "Back to sign-in" %}</a>{% endblock %}
