{% extends "console/details/base.html" %}
{% load i18n %}

{% block form_after %}
  <div class="console-photos">
    {% include "console/details/_photo.html" with label=_("Package photo") photo=original.photo is_missing=original.is_photo_missing %}
  </div>
{% endblock %}

{% block aside %}
  <section class="card console-panel accent-parcels">
    <header><h2 class="console-heading">{% translate "History" %}</h2></header>
    <ol>
      {% include "console/details/_event.html" with icon="deployed_code" label=_("Received") time=original.received_at staff=original.received_by gate=original.gate sender=original.sent_by %}
      {% for reassignment in reassignments %}
        {% blocktranslate asvar summary with route=reassignment name=reassignment.to_resident reason=reassignment.reason %}{{ route }}, for {{ name }}: “{{ reason }}”{% endblocktranslate %}
        {% include "console/details/_event.html" with icon="swap_horiz" label=_("Reassigned") time=reassignment.at staff=reassignment.staff detail=summary %}
      {% endfor %}
      {% if original.delivered_at %}
        {% blocktranslate asvar summary with name=original.collected_by %}Collected by {{ name }}{% endblocktranslate %}
        {% include "console/details/_event.html" with icon="check" label=_("Handed over") time=original.delivered_at staff=original.delivered_by detail=summary %}
      {% endif %}
    </ol>
  </section>
{% endblock %}
