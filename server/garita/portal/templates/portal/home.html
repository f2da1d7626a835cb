{% extends "portal/resident_base.html" %}
{% load i18n portal static %}

{% block title %}{% translate "Resident portal" %}{% endblock %}

{% block head %}<script type="module" src="{% static 'portal/js/homePage.js' %}"></script>{% endblock %}

{% block header %}
  <header class="page-header">
    <div class="row-body">
      <p class="label">{% translate "Resident portal" %}</p>
      <h1 class="title truncate">{% blocktranslate with name=resident.name.split.0 %}Hello, {{ name }}{% endblocktranslate %}</h1>
      <p class="text-secondary">{{ complex.name }} · {{ resident.unit.label }}</p>
    </div>
    <a class="icon-button" href="{% url 'portal:settings' %}" aria-label="{% translate 'Settings' %}">{% icon "settings-outline" %}</a>
  </header>
{% endblock %}

{% block content %}
  <div class="stack" id="overview" data-refreshed>
    <div class="card qr-card">
      {% qr_code resident.qr_token _("Your QR code") %}
      <p class="text-secondary">
        {% if complex.plan_parcels %}{% translate "Show this at the gate and to collect parcels" %}{% else %}{% translate "Show this at the gate" %}{% endif %}
      </p>
    </div>

    {% if complex.plan_parcels %}
      <a class="card row accent-parcels" href="{% url 'portal:parcels' %}">
        <span class="icon-tile">{% icon "cube" %}</span>
        <div class="row-body">
          {% if parcel_count %}
            <p class="row-title">{% blocktranslate count count=parcel_count %}{{ count }} parcel waiting{% plural %}{{ count }} parcels waiting{% endblocktranslate %}</p>
            <p class="row-subtitle truncate">{% blocktranslate with gate_name=parcel_gate_names|join:", " %}At {{ gate_name }}{% endblocktranslate %}</p>
          {% else %}
            <p class="row-title">{% translate "Parcels" %}</p>
            <p class="row-subtitle">{% translate "No parcels waiting" %}</p>
          {% endif %}
        </div>
        {% icon "chevron-forward" %}
      </a>
    {% endif %}

    {% if complex.plan_access %}
      <a class="card row accent-access" href="{% url 'portal:passes' %}">
        <span class="icon-tile">{% icon "ticket" %}</span>
        <div class="row-body">
          <p class="row-title">{% translate "Guest passes" %}</p>
          <p class="row-subtitle truncate">
            {% if latest_arrival %}
              {% blocktranslate with name=latest_arrival.name time=latest_arrival.entry_at|time:"H:i" %}{{ name }} arrived at {{ time }}{% endblocktranslate %}
            {% elif active_pass_count %}
              {% blocktranslate count count=active_pass_count %}{{ count }} active pass{% plural %}{{ count }} active passes{% endblocktranslate %}
            {% else %}
              {% translate "No active passes" %}
            {% endif %}
          </p>
        </div>
        {% icon "chevron-forward" %}
      </a>
    {% endif %}

    {% if complex.plan_chat %}
      <a class="card row accent-chat" href="{% url 'portal:chat' %}">
        <span class="icon-tile">{% icon "chatbubbles" %}</span>
        <div class="row-body">
          <p class="row-title">{% translate "Message the gatehouse" %}</p>
          <p class="row-subtitle truncate">
            {% if latest_message %}{{ latest_message.text|default:_("Photo") }}{% else %}{% translate "Write to the guard on duty" %}{% endif %}
          </p>
        </div>
        {% if unread_count %}
          <span class="badge">{{ unread_count }}<span class="visually-hidden"> {% translate "unread" %}</span></span>
        {% endif %}
        {% icon "chevron-forward" %}
      </a>
    {% endif %}
  </div>
{% endblock %}

{% block footer %}
  {% if complex.plan_access %}{% include "portal/_invite_footer.html" %}{% endif %}
{% endblock %}
