{% extends "portal/resident_base.html" %}
{% load i18n portal static %}

{% block title %}{{ guest_pass.guest_name }}{% endblock %}
{% block accent %}accent-access{% endblock %}
{% block head %}<script type="module" src="{% static 'portal/js/passPage.js' %}"></script>{% endblock %}
{% block header %}{% include "portal/_header.html" with title=guest_pass.guest_name subtitle=_("Guest pass") back_route="portal:passes" %}{% endblock %}

{% block content %}
  <div class="stack" id="pass" data-refreshed>
    {% include "portal/_pass.html" %}

    {% if visits %}<h2 class="label section-label">{% translate "Arrivals" %}</h2>{% endif %}
    {% for visit in visits %}
      <div class="card row">
        <span class="icon-tile">{% icon "person" %}</span>
        <div class="row-body">
          <p class="row-title">{{ visit.entry_at|format_datetime }}</p>
          <p class="row-subtitle">{{ visit.entry_gate.name }}</p>
        </div>
        <span class="pill{% if visit.status != 'open' %} accent-neutral{% endif %}">{{ visit.get_status_display }}</span>
      </div>
    {% endfor %}

    {% if guest_pass.status == "active" %}
      <button class="button button-tint accent-danger" data-opens-dialog="confirm-sheet">{% icon "ban" %}{% translate "Revoke" %}</button>
    {% endif %}
  </div>
{% endblock %}

{% block footer %}
  <footer class="page-footer" id="pass-actions" data-refreshed>
    {% if guest_pass.status == "active" %}
      <button class="button" data-opens-dialog="share-sheet">{% icon "share-outline" %}{% translate "Share pass" %}</button>
    {% else %}
      <a class="button" href="{% url 'portal:pass-renew' guest_pass.id %}">{% icon "person-add" %}{% translate "Invite again" %}</a>
    {% endif %}
  </footer>
{% endblock %}

{% block dialogs %}
  <dialog class="sheet" id="share-sheet" aria-labelledby="share-title">
    <div class="stack">
      <h2 class="heading" id="share-title" tabindex="-1" autofocus>{% translate "Share pass" %}</h2>
      <div class="field">
        <label class="label" for="share-url">{% translate "Link for your guest" %}</label>
        <input id="share-url" type="url" value="{{ share_url }}" readonly>
        <p class="text-secondary">{% translate "Anyone with this link can use the pass." %}</p>
      </div>
      <div id="copied-banner" hidden>{% include "portal/_banner.html" with text=_("Link copied") accent="success" icon_name="checkmark-circle" %}</div>
      <div class="columns">
        <a class="button accent-calls" href="https://wa.me/?text={{ share_text|urlencode:'' }}%20{{ share_url|urlencode:'' }}" target="_blank" rel="noreferrer">{% icon "logo-whatsapp" %}WhatsApp</a>
        <button class="button" id="copy-button">{% icon "copy-outline" %}{% translate "Copy link" %}</button>
      </div>
      <button class="button button-tint" id="share-button" data-text="{{ share_text }}" hidden>{% icon "share-outline" %}{% translate "Other apps" %}</button>
      <button class="button button-outline" data-closes-dialog>{% translate "Close" %}</button>
    </div>
  </dialog>

  {% url "portal:pass-revoke" guest_pass.id as action_url %}
  {% include "portal/_confirm_sheet.html" with title=_("Revoke this pass?") text=_("The gate will refuse it from now on. This cannot be undone.") action_label=_("Revoke pass") %}
{% endblock %}
