{% load i18n %}
<section class="card console-panel">
  <header>
    <h3 class="console-heading">{% translate "Get your gate running" %}</h3>
    <span class="pill accent-brand">
      {% blocktranslate with count=completed_step_count total=setup_steps|length %}{{ count }} of {{ total }}{% endblocktranslate %}
    </span>
  </header>
  <ol class="checklist">
    {% include "console/dashboard/_step.html" with is_complete=setup_steps.has_residents route="admin:complexes_resident_import_roster" label=_("Import residents") hint=_("From the spreadsheet you already have.") %}
    {% include "console/dashboard/_step.html" with is_complete=setup_steps.has_guard route="admin:accounts_staff_add" label=_("Add a guard") hint=_("They get a link to choose a password.") %}
    {% if request.complex.plan_access %}
      {% include "console/dashboard/_step.html" with is_complete=setup_steps.has_pass route="admin:passes_pass_add" label=_("Create a pass") hint=_("A QR to try at the gate.") %}
      {% include "console/dashboard/_step.html" with is_complete=setup_steps.has_visit route="admin:passes_pass_changelist" label=_("Log the first entry") hint=_("Scan that pass with the Garita app.") %}
    {% endif %}
    {% include "console/dashboard/_step.html" with is_complete=setup_steps.has_invitation route="admin:complexes_resident_changelist" label=_("Invite residents") hint=_("Their QR and passes are in the portal.") %}
  </ol>
</section>
