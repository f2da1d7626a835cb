{% load i18n %}
<section class="card console-panel">
  <header><h3 class="console-heading">{% translate "Entries by hour today" %}</h3></header>
  {% if entry_count %}
    <ol class="hourly-chart">
      {% for count in hourly_entry_counts %}
        <li>
          <span class="hour">{{ forloop.counter0|stringformat:"02d" }}:00</span>
          <span class="bar" style="height: {% widthratio count peak_entry_count 100 %}%">
            <span class="{{ count|yesno:'count,zero-count' }}">{{ count }}</span>
          </span>
        </li>
      {% endfor %}
    </ol>
  {% else %}
    <p class="console-placeholder">{% translate "No entries yet today." %}</p>
  {% endif %}
</section>
