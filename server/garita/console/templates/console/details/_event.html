{% load console i18n %}
<li class="row console-row">
  <span class="icon-tile">{% symbol icon %}</span>
  <span class="row-body">
    <strong>{{ label }} · {{ time|format_time }}</strong>
    <span class="row-subtitle">{{ staff }}{% if gate %} · {{ gate }}{% endif %}</span>
    {% if sender and sender != staff %}
      <span class="row-subtitle">{% blocktranslate %}Sent from the device by {{ sender }}{% endblocktranslate %}</span>
    {% endif %}
    {% if detail %}<span class="row-subtitle">{{ detail }}</span>{% endif %}
  </span>
</li>
