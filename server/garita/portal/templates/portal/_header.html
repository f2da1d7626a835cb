{% load i18n portal %}
<header class="page-header">
  <a class="icon-button" href="{% url back_route|default:'portal:home' %}" aria-label="{% translate 'Back' %}">{% icon "chevron-back" %}</a>
  <div class="row-body">
    <h1 class="heading">{{ title }}</h1>
    {% if subtitle %}<p class="text-secondary truncate">{{ subtitle }}</p>{% endif %}
  </div>
</header>
