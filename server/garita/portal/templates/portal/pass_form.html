{% extends "portal/resident_base.html" %}
{% load i18n portal static %}

{% block title %}{% translate "Invite a guest" %}{% endblock %}
{% block accent %}accent-access{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'portal/css/passes.css' %}">{% endblock %}
{% block header %}{% include "portal/_header.html" with title=_("Invite a guest") back_route="portal:passes" %}{% endblock %}

{% block content %}
  <form class="stack stack-loose" id="pass-form" method="post" novalidate>
    {% csrf_token %}
    {% for error in form.non_field_errors %}{% include "portal/_banner.html" with text=error %}{% endfor %}
    {% include "portal/_field.html" with field=form.guest_name %}

    <fieldset class="field">
      <legend class="label">{{ form.window.label }}</legend>
      <div class="columns">
        {% for option, window in form.get_window_options %}
          <label class="option">
            {{ option.tag }}{{ option.choice_label }}
            {% if window %}<small>{{ window.valid_to|format_end }}</small>{% endif %}
          </label>
        {% endfor %}
      </div>
      {{ form.window.errors }}
    </fieldset>
    <div class="stack custom-window">
      {% include "portal/_field.html" with field=form.valid_from %}
      {% include "portal/_field.html" with field=form.valid_to %}
    </div>

    {% include "portal/_stepper_field.html" with field=form.max_uses %}
  </form>
{% endblock %}

{% block footer %}
  <footer class="page-footer">
    <button class="button" form="pass-form">{% icon "ticket" %}{% translate "Create pass" %}</button>
  </footer>
{% endblock %}
