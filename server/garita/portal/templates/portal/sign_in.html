{% extends "portal/base.html" %}
{% load i18n portal %}

{% block title %}{% translate "Sign in" %}{% endblock %}

{% block content %}
  <div class="stack centered-block">
    {% include "portal/_brand.html" %}
    <form class="card stack" method="post" action="{% url 'portal:sign-in' %}" novalidate>
      {% csrf_token %}
      <h2 class="heading">{% translate "Sign in to the resident portal" %}</h2>
      {% if error %}{% include "portal/_banner.html" with text=error %}{% endif %}
      {% include "portal/_field.html" with field=form.email %}
      <button class="button">{% icon "mail" %}{% translate "Email me a link" %}</button>
    </form>
  </div>
{% endblock %}
