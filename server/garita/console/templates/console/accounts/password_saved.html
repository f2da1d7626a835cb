{% extends "console/accounts/base.html" %}
{% load i18n %}

{% block heading %}{% translate "Your password is saved" %}{% endblock %}
{% block introduction %}
  {% blocktranslate with email=account.email %}You can now sign in to the Garita app as {{ email }}.{% endblocktranslate %}
{% endblock %}
{% block links %}
  {% if account.is_staff %}<a class="console-button filled" href="{% url 'admin:login' %}">{% translate "Open the console" %}</a>{% endif %}
{% endblock %}
