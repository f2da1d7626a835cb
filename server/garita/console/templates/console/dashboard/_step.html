{% load console i18n %}
<li>
  <a class="accent-{{ is_complete|yesno:'success,brand' }}" href="{% url route %}">
    {% if is_complete %}
      <span class="icon-tile" role="img" aria-label="{% translate 'Done' %}">{% symbol "check" %}</span>
    {% else %}
      <span class="icon-tile step-number"></span>
    {% endif %}
    <span><strong>{{ label }}</strong> <span class="row-subtitle">{{ hint }}</span></span>
  </a>
</li>
