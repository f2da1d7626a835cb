{% extends "console/accounts/base.html" %}
{% load i18n %}

{% block heading %}{% translate "Check your email" %}{% endblock %}
{% block introduction %}{% blocktranslate %}If {{ email }} has a staff account, a link is on its way.{% endblocktranslate %}{% endblock %}
{% block links %}<a class="console-link" href="{% url 'admin:login' %}">{% translate "Back to sign-in" %}</a>{% endblock %}
