{% load i18n %}
<div class="console-figures">
  {% if request.complex.plan_access %}
    <a class="card row accent-access" href="{{ visits_url }}?state=guests_inside">
      {% include "console/_figure.html" with icon="group" count=inside.count label=_("Inside now") %}
    </a>
    <a class="card row accent-brand" href="{{ visits_url }}?from={{ today_start|date:'Y-m-d' }}">
      {% include "console/_figure.html" with icon="login" count=entry_count label=_("Entries today") %}
    </a>
  {% endif %}
  {% if request.complex.plan_parcels %}
    <a class="card row accent-parcels" href="{{ parcels_url }}?state=overdue">
      {% include "console/_figure.html" with icon="deployed_code" count=overdue_parcels.count label=_("Parcels over 3 days") %}
    </a>
  {% endif %}
  {% with conflict_count=visit_conflicts.count|add:parcel_conflicts.count %}
    <a class="card row accent-{{ conflict_count|yesno:'danger,success' }}" href="#conflicts">
      {% include "console/_figure.html" with icon="cloud_off" count=conflict_count label=_("Offline conflicts") %}
    </a>
  {% endwith %}
</div>
