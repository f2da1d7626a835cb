{% load portal %}
{% if passes %}<h2 class="label section-label">{{ title }}</h2>{% endif %}
{% for guest_pass in passes %}
  {% with appearance=guest_pass|get_pass_appearance %}
    <a class="card row" href="{% url 'portal:pass-detail' guest_pass.id %}">
      <span class="icon-tile{% if guest_pass.status != 'active' %} accent-neutral{% endif %}">{% icon "ticket" %}</span>
      <div class="row-body">
        <div class="row-heading">
          <p class="row-title">{{ guest_pass.guest_name }}</p>
          <span class="pill accent-{{ appearance.accent }}">{{ appearance.label }}</span>
        </div>
        <p class="row-subtitle">{{ guest_pass.valid_from|format_window:guest_pass.valid_to }}</p>
      </div>
    </a>
  {% endwith %}
{% endfor %}
