{% load console %}
<a class="row console-row" href="{% url route record.id %}">
  <span class="icon-tile">{% symbol icon %}</span>
  <span class="row-body">
    <strong>{{ name }}</strong>
    <span class="row-subtitle">{{ record.unit }} · {{ detail }}</span>
  </span>
  <span class="row-subtitle">{{ time_text }}</span>
</a>
