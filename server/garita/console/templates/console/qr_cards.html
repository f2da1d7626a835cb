{% load i18n portal static %}
<!doctype html>
<html lang="{{ LANGUAGE_CODE }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% translate "QR cards" %} | {{ request.complex }}</title>
    <link rel="icon" href="{% static 'portal/icon.svg' %}" />
    <link rel="stylesheet" href="{% static 'portal/css/theme.css' %}" />
    <link rel="stylesheet" href="{% static 'console/css/components.css' %}" />
    <link rel="stylesheet" href="{% static 'console/css/layout.css' %}" />
    <link rel="stylesheet" href="{% static 'console/css/qr-cards.css' %}" />
  </head>
  <body>
    <header>
      <div>
        <h1 class="console-heading">
          {% blocktranslate count count=residents|length %}{{ count }} QR card{% plural %}{{ count }} QR cards{% endblocktranslate %}
        </h1>
        <p>{% translate "Each is the size of a bank card, eight to a sheet. Hand them out in person." %}</p>
      </div>
      <div class="console-actions">
        <a class="console-button" href="{% url 'admin:complexes_resident_changelist' %}">{% translate "Back to the list" %}</a>
        {% if residents %}<button class="console-button filled" onclick="window.print()">{% translate "Print" %}</button>{% endif %}
      </div>
      {% if residents.has_other_pages %}
        <form class="console-actions" method="post">
          {% csrf_token %}
          {% include "console/_selection.html" %}
          {% for number in residents.paginator.page_range %}
            <button {% if number == residents.number %}class="console-button filled" aria-current="page"{% else %}class="console-button"{% endif %} name="page" value="{{ number }}">
              {% blocktranslate %}Part {{ number }}{% endblocktranslate %}
            </button>
          {% endfor %}
        </form>
      {% endif %}
    </header>
    <main>
      {% static "portal/icon.svg" as icon_url %}
      {% for resident in residents %}
        <article>
          <div class="holder">
            <p class="issuer"><img src="{{ icon_url }}" alt="" />{{ request.complex.name|truncatechars:40 }}</p>
            <h2>{{ resident.name|truncatechars:52 }}</h2>
            <p class="unit">{{ resident.unit.label|truncatechars:32 }}</p>
            <p class="instruction">{% translate "Show it at the gate to enter and to collect parcels." %}</p>
          </div>
          <figure>
            {% qr_code resident.qr_token resident.name %}
            <figcaption>{{ resident.qr_token|group_digits }}</figcaption>
          </figure>
        </article>
      {% endfor %}
    </main>
  </body>
</html>
