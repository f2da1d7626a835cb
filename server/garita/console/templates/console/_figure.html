{% load console humanize %}
<span class="icon-tile">{% symbol icon %}</span>
<span class="row-body">
  <strong class="console-figure">{{ count|intcomma }}</strong>
  <span class="row-subtitle">{{ label }}</span>
</span>
