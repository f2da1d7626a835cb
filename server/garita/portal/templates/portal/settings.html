{% extends "portal/resident_base.html" %}
{% load i18n portal %}

{% block title %}{% translate "Settings" %}{% endblock %}
{% block header %}{% include "portal/_header.html" with title=_("Settings") %}{% endblock %}

{% block content %}
  <div class="card row">
    <span class="icon-tile">{% icon "person" %}</span>
    <div class="row-body">
      <p class="row-title">{{ resident.name }}</p>
      <p class="row-subtitle">{{ resident.unit.label }} · {{ resident.email }}</p>
    </div>
  </div>

  <form class="card stack" method="post" novalidate>
    {% csrf_token %}
    <fieldset class="field">
      <legend class="label">{{ form.language.label }}</legend>
      <div class="columns">
        {% for option in form.language %}
          <label class="option" lang="{{ option.data.value }}">{{ option.tag }}{{ option.choice_label }}</label>
        {% endfor %}
      </div>
      {{ form.language.errors }}
    </fieldset>
    {% if form.whatsapp_username %}{% include "portal/_field.html" with field=form.whatsapp_username %}{% endif %}
    <button class="button">{% translate "Save changes" %}</button>
  </form>

  <section class="card stack">
    <h2 class="label">{% translate "Your QR code" %}</h2>
    <p class="token">{{ resident.qr_token|group_digits }}</p>
    <p class="text-secondary">{% translate "The guard can type this number if the code does not scan. Replace it if someone else may have a copy." %}</p>
    <button class="button button-tint accent-danger" data-opens-dialog="confirm-sheet">{% icon "refresh" %}{% translate "Replace my QR" %}</button>
  </section>

  {% include "portal/_sign_out.html" %}
{% endblock %}

{% block dialogs %}
  {% url "portal:qr-replace" as action_url %}
  {% include "portal/_confirm_sheet.html" with title=_("Replace your QR code?") text=_("Your current code stops working at once, printed cards and screenshots included. Guest passes stay valid.") action_label=_("Replace QR") %}
{% endblock %}
