<div class="field">
  <label class="label" for="{{ field.id_for_label }}">{{ field.label }}</label>
  {% block control %}{{ field }}{% endblock %}
  {{ field.errors }}
  {% if field.help_text %}<p class="text-secondary" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>{% endif %}
</div>
