{% load portal %}
<span class="icon-tile">{% icon icon_name %}</span>
<h2 class="heading">{{ title }}</h2>
<p class="text-secondary">{{ text }}</p>
