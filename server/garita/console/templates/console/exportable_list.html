{% extends "admin/change_list.html" %}
{% load admin_urls i18n %}

{% block actions-items %}
  {% url opts|admin_urlname:"export" "xlsx" as xlsx_url %}
  {% url opts|admin_urlname:"export" "csv" as csv_url %}
  {% include "unfold/helpers/tab_action.html" with title=_("Export to Excel") icon="download" link=xlsx_url|add:cl.get_query_string %}
  {% include "unfold/helpers/tab_action.html" with title=_("Export to CSV") icon="download" link=csv_url|add:cl.get_query_string %}
{% endblock %}
