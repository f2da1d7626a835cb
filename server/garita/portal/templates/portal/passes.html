{% extends "portal/resident_base.html" %}
{% load i18n %}

{% block title %}{% translate "Guest passes" %}{% endblock %}
{% block accent %}accent-access{% endblock %}
{% block header %}{% include "portal/_header.html" with title=_("Guest passes") %}{% endblock %}

{% block content %}
  <div class="stack fill" id="passes" data-refreshed>
    {% include "portal/_pass_list.html" with title=_("Active passes") passes=active_passes %}
    {% include "portal/_pass_list.html" with title=_("Past passes") passes=past_passes %}
    {% if not active_passes and not past_passes %}
      <div class="empty-state">
        {% include "portal/_notice.html" with icon_name="ticket-outline" title=_("No guest passes yet") text=_("Send your guest a QR code, and they get through the gate without a call.") %}
      </div>
    {% endif %}
  </div>
{% endblock %}

{% block footer %}{% include "portal/_invite_footer.html" %}{% endblock %}
