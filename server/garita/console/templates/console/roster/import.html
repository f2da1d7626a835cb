{% extends "admin/base_site.html" %}
{% load console i18n static %}

{% block extrahead %}
  <link rel="stylesheet" href="{% static 'console/css/roster.css' %}" />
  <script type="module" src="{% static 'console/js/rosterImport.js' %}"></script>
{% endblock %}

{% block content %}
  <form id="roster-form" class="console-stack" method="post" enctype="multipart/form-data" data-preview-url="{% url 'admin:roster_preview' %}">
    {% csrf_token %}
    <div class="console-details">
      <label class="card empty-state drop-zone accent-brand">
        <input type="file" name="file" accept=".xlsx,.csv,.tsv,.txt" />
        <span class="icon-tile">{% symbol "upload_file" %}</span>
        <span class="console-heading">{% translate "Choose your spreadsheet, or drop it here" %}</span>
        <span class="row-subtitle">{% translate "Excel or CSV, up to 5 MB and 20,000 rows. Nothing is saved until you confirm." %}</span>
        <span id="roster-file-name" class="pill" hidden></span>
      </label>
      <aside class="card console-stack">
        <h2 class="console-heading">{% translate "One resident in each row" %}</h2>
        <p>{% translate "Unit and Name are required. Email, Phone and WhatsApp username are optional." %}</p>
        <p>{% translate "Your own list probably works as it is, with headings in English, Spanish or Portuguese." %}</p>
        <a class="console-button" href="{% url 'admin:roster_template' %}">{% symbol "download" %}{% translate "Download the template" %}</a>
      </aside>
    </div>
    <p id="roster-progress" class="banner accent-brand" role="status" hidden>{% symbol "hourglass_top" %}{% translate "Checking the file…" %}</p>
    <p id="roster-failure" class="banner accent-danger" role="alert" hidden>
      {% symbol "error" %}{% translate "The file could not be sent. Check your connection and the file's size, then choose it again." %}
    </p>
    <div id="roster-result" class="console-stack" aria-live="polite">
      {% if problems %}{% include "console/roster/_problems.html" %}{% endif %}
    </div>
  </form>
{% endblock %}
