{% extends "admin/base_site.html" %}
{% load admin_urls console i18n %}

{% block content %}
  <form class="card empty-state console-narrow accent-danger" method="post">
    {% csrf_token %}
    <span class="icon-tile">{% symbol protected|yesno:"lock,delete" %}</span>
    {% if protected %}
      <h2 class="console-heading">{% translate "This cannot be deleted" %}</h2>
      <p class="row-title">{{ protected|join:", "|truncatewords:40 }}</p>
      <p>{% translate "Other records depend on it. If a resident has left, open their page and choose Move out." %}</p>
    {% else %}
      <h2 class="console-heading">{% translate "Delete for good?" %}</h2>
      <p class="row-title">{% firstof object queryset|join:", "|truncatewords:40 %}</p>
      <p>{% translate "This cannot be undone." %}</p>
      {% include "console/_selection.html" %}
    {% endif %}
    <div class="console-actions">
      <a class="console-button" href="{% url opts|admin_urlname:'changelist' %}">{% translate "Back to the list" %}</a>
      {% if not protected %}
        <button class="console-button filled" name="post" value="yes">{% translate "Delete" %}</button>
      {% endif %}
    </div>
  </form>
{% endblock %}
