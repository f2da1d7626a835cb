{% load console %}
{# Unfold's breadcrumb without its first part, the name of the Django app. #}
{% for part in parts|slice:"1:"|default:parts %}
  {% if forloop.last %}
    <span class="breadcrumb">{{ part.title|capfirst }}</span>
  {% else %}
    <a class="breadcrumb" href="{{ part.link }}">{{ part.title|capfirst }}</a>
    {% symbol "chevron_right" %}
  {% endif %}
{% endfor %}
