{# Repeats a list's selection as it was sent, because one field for each of thousands of rows would be refused. #}
{% for name, values in request.POST.lists %}
  {% if name == "action" or name == "select_across" or name == "_selected_action" %}
    {% for value in values %}<input type="hidden" name="{{ name }}" value="{{ value }}" />{% endfor %}
  {% endif %}
{% endfor %}
