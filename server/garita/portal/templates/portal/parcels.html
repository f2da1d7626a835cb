{% extends "portal/resident_base.html" %}
{% load i18n portal %}

{% block title %}{% translate "Parcels" %}{% endblock %}
{% block accent %}accent-parcels{% endblock %}
{% block header %}{% include "portal/_header.html" with title=_("Parcels") %}{% endblock %}

{% block content %}
  <div class="stack fill" id="parcels" data-refreshed>
    {% for parcel in parcels %}
      <article class="card stack">
        <div class="row">
          {% if parcel.photo and not parcel.photo.is_expired %}
            {% url "portal:parcel-photo" parcel.id as photo_url %}
            {% include "portal/_photo.html" with class="icon-tile" %}
          {% else %}
            <span class="icon-tile">{% icon "cube" %}</span>
          {% endif %}
          <div class="row-body">
            <div class="row-heading">
              <h2 class="row-title">{{ parcel.courier }}</h2>
              <span class="pill">{% blocktranslate count count=parcel.count %}{{ count }} item{% plural %}{{ count }} items{% endblocktranslate %}</span>
            </div>
            <p class="row-subtitle">{% blocktranslate with name=parcel.resident.name %}For {{ name }}{% endblocktranslate %}</p>
          </div>
        </div>
        <dl class="detail-list detail-list-compact">
          <div><dt>{% translate "Collect at" %}</dt><dd>{{ parcel.gate.name }}</dd></div>
          <div><dt>{% translate "Received" %}</dt><dd>{{ parcel.received_at|format_datetime }}</dd></div>
          {% if parcel.tracking %}<div><dt>{% translate "Tracking" %}</dt><dd>{{ parcel.tracking }}</dd></div>{% endif %}
        </dl>
      </article>
    {% empty %}
      <div class="empty-state">
        {% include "portal/_notice.html" with icon_name="cube-outline" title=_("No parcels waiting") text=_("You get an email as soon as the gatehouse receives one for you.") %}
      </div>
    {% endfor %}
  </div>
{% endblock %}

{% block footer %}
  <footer class="page-footer" id="parcel-actions" data-refreshed>
    {% if parcels %}
      <button class="button" data-opens-dialog="qr-sheet">{% icon "qr-code" %}{% translate "Show my QR to collect" %}</button>
    {% endif %}
  </footer>
{% endblock %}

{% block dialogs %}
  <dialog class="sheet" id="qr-sheet" aria-labelledby="qr-title">
    <h2 class="heading text-center" id="qr-title">{% translate "Show this at the gate" %}</h2>
    <div class="qr-card">{% qr_code resident.qr_token _("Your QR code") %}</div>
    <button class="button button-outline" data-closes-dialog>{% translate "Close" %}</button>
  </dialog>
  {% include "portal/_photo_sheet.html" %}
{% endblock %}
