{% load i18n portal %}
{% with appearance=guest_pass|get_pass_appearance %}
  {% if has_qr_code %}
    <div class="card qr-card">
      {% qr_code guest_pass.token _("QR code of the pass") %}
      <p class="token">{{ guest_pass.token|group_digits }}</p>
      <p class="pill accent-{{ appearance.accent }}">{{ appearance.label }}</p>
      {% if guest_pass.status != "active" %}<p class="text-secondary">{% translate "This code now works only on the way out." %}</p>{% endif %}
    </div>
  {% else %}
    <div class="hero accent-{{ appearance.accent }}">
      <span class="icon-tile">{% icon appearance.icon_name %}</span>
      <h2 class="display">{{ appearance.label }}</h2>
      <p>{% translate "This pass no longer opens the gate. Another visit needs a new one." %}</p>
    </div>
  {% endif %}
{% endwith %}
<dl class="card detail-list">
  <div><dt>{% translate "Host unit" %}</dt><dd>{{ guest_pass.unit.label }}</dd></div>
  {% if guest_pass.state == "not_yet_valid" %}
    <div><dt>{% translate "Valid from" %}</dt><dd>{{ guest_pass.valid_from|format_datetime }}</dd></div>
  {% endif %}
  <div><dt>{% translate "Valid until" %}</dt><dd>{{ guest_pass.valid_to|format_datetime }}</dd></div>
  <div>
    <dt>{% translate "Entries" %}</dt>
    <dd>
      {% if guest_pass.uses %}
        {% blocktranslate with uses=guest_pass.uses max_uses=guest_pass.max_uses %}{{ uses }} of {{ max_uses }} used{% endblocktranslate %}
      {% else %}
        {{ guest_pass.max_uses }}
      {% endif %}
    </dd>
  </div>
</dl>
