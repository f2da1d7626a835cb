{% load console humanize i18n %}
{% with counts=plan.counts %}
  <div class="console-figures">
    <p class="card row accent-success">{% include "console/_figure.html" with icon="person_add" count=counts.new label=_("New residents") %}</p>
    <p class="card row accent-warning">{% include "console/_figure.html" with icon="edit" count=counts.changed label=_("Changed") %}</p>
    <p class="card row accent-neutral">{% include "console/_figure.html" with icon="check" count=counts.unchanged label=_("Unchanged") %}</p>
    <p class="card row accent-brand">{% include "console/_figure.html" with icon="apartment" count=plan.new_units|length label=_("New units") %}</p>
  </div>
  {% if counts.moved_out %}
    <p class="banner accent-warning">
      {% symbol "logout" %}
      {% blocktranslate count count=counts.moved_out %}{{ count }} person in the file has moved out, and is not added again.{% plural %}{{ count }} people in the file have moved out, and are not added again.{% endblocktranslate %}
    </p>
  {% endif %}
  {% if upload.roster.ignored_headings %}
    <p class="banner accent-neutral">
      {% symbol "info" %}
      {% blocktranslate with headings=upload.roster.ignored_headings|join:", " %}These columns are not imported: {{ headings }}{% endblocktranslate %}
    </p>
  {% endif %}
  <section class="card console-panel">
    <header>
      <h2 id="roster-rows" class="console-heading">
        {% blocktranslate with count=plan.first_rows|length total=plan.rows|length|intcomma %}Preview: {{ count }} of {{ total }}{% endblocktranslate %}
      </h2>
      <input type="hidden" name="digest" value="{{ upload.digest }}" />
      {% if counts.new or counts.changed %}
        <button class="console-button filled">{% translate "Confirm import" %}</button>
      {% else %}
        <span class="pill accent-success">{% translate "Already up to date" %}</span>
      {% endif %}
    </header>
    <div class="roster-table" role="region" aria-labelledby="roster-rows" tabindex="0">
      <table>
        <thead>
          <tr>
            <th>{% translate "Row" %}</th>
            <th>{% translate "Status" %}</th>
            <th>{% translate "Unit" %}</th>
            <th>{% translate "Name" %}</th>
            <th>{% translate "Email" %}</th>
            <th>{% translate "Phone" %}</th>
            <th>WhatsApp</th>
          </tr>
        </thead>
        <tbody>
          {% for row in plan.first_rows %}
            <tr>
              <td>{{ row.row_number }}</td>
              <td><span class="pill accent-neutral outcome-{{ row.outcome }}">{{ row.outcome.label }}</span></td>
              <td>{{ row.resident.unit }}</td>
              <td>{{ row.resident.name }}</td>
              <td><del>{{ row.previous_contacts.email }}</del>{{ row.resident.email|default:"—" }}</td>
              <td><del>{{ row.previous_contacts.phone }}</del>{{ row.resident.phone.as_international|default:"—" }}</td>
              <td><del>{{ row.previous_contacts.whatsapp_username }}</del>{{ row.resident.whatsapp_username|default:"—" }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  </section>
{% endwith %}
