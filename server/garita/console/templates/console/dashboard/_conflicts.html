{% load console i18n %}
<section id="conflicts" class="card console-panel accent-danger">
  <header>
    <h3 class="console-heading">{% translate "Offline conflicts, last 7 days" %}</h3>
    {% with first_day=conflicts_start|date:"Y-m-d" %}
      {% if visit_conflicts.count %}<a class="console-link" href="{{ visits_url }}?conflict=yes&amp;from={{ first_day }}">{% translate "Visits" %}</a>{% endif %}
      {% if parcel_conflicts.count %}<a class="console-link" href="{{ parcels_url }}?conflict=yes&amp;from={{ first_day }}">{% translate "Parcels" %}</a>{% endif %}
    {% endwith %}
  </header>
  {% for record in visit_conflicts.records %}
    {% include "console/dashboard/_row.html" with route="admin:visits_visit_change" icon="login" name=record.name detail=record.conflict_codes|describe_conflicts time_text=record.entry_at|format_time %}
  {% endfor %}
  {% for record in parcel_conflicts.records %}
    {% include "console/dashboard/_row.html" with route="admin:parcels_parcel_change" icon="deployed_code" name=record.resident detail=record.conflict_codes|describe_conflicts time_text=record.received_at|format_time %}
  {% endfor %}
  {% if not visit_conflicts.count and not parcel_conflicts.count %}
    <p class="console-placeholder">{% translate "Nothing that was saved offline broke a rule." %}</p>
  {% endif %}
</section>
