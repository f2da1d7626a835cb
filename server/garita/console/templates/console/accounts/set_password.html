{% extends "console/accounts/base.html" %}
{% load i18n %}

{% block heading %}{% translate "Choose a password" %}{% endblock %}
{% block introduction %}{{ account.email }}{% endblock %}
{% block submit_label %}{% translate "Save password" %}{% endblock %}
