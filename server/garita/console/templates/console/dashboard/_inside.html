{% load console i18n %}
<section class="card console-panel accent-access">
  <header>
    <h3 class="console-heading">{% translate "Inside now" %}</h3>
    {% if inside.count %}<a class="console-link" href="{{ visits_url }}?state=guests_inside">{% translate "See all" %}</a>{% endif %}
  </header>
  {% for record in inside.records %}
    {% include "console/dashboard/_row.html" with route="admin:visits_visit_change" icon=record.company|yesno:"handyman,person" name=record.name detail=record.company|default:record.get_person_type_display time_text=record.entry_at|format_age %}
  {% empty %}
    <p class="console-placeholder">{% translate "No visitor or supplier is inside." %}</p>
  {% endfor %}
</section>
