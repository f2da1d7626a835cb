{% load console i18n %}
<section class="card console-panel accent-parcels">
  <header>
    <h3 class="console-heading">{% translate "Parcels waiting over three days" %}</h3>
    {% if overdue_parcels.count %}<a class="console-link" href="{{ parcels_url }}?state=overdue">{% translate "See all" %}</a>{% endif %}
  </header>
  {% for record in overdue_parcels.records %}
    {% include "console/dashboard/_row.html" with route="admin:parcels_parcel_change" icon="deployed_code" name=record.resident detail=record.courier time_text=record.received_at|format_age %}
  {% empty %}
    <p class="console-placeholder">{% translate "No parcel has waited that long." %}</p>
  {% endfor %}
</section>
