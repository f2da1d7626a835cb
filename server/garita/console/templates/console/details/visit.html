{% extends "console/details/base.html" %}
{% load i18n %}

{% block form_after %}
  <div class="console-photos">
    {% for label, photo, is_missing in photo_slots %}{% include "console/details/_photo.html" %}{% endfor %}
  </div>
{% endblock %}

{% block aside %}
  <section class="card console-panel accent-access">
    <header><h2 class="console-heading">{% translate "History" %}</h2></header>
    <ol>
      {% include "console/details/_event.html" with icon="login" label=_("Entry") time=original.entry_at staff=original.entry_staff gate=original.entry_gate sender=original.entry_sender %}
      {% if original.exit_at %}
        {% include "console/details/_event.html" with icon="logout" label=_("Exit") time=original.exit_at staff=original.exit_staff gate=original.exit_gate sender=original.exit_sender %}
      {% endif %}
    </ol>
  </section>
{% endblock %}
