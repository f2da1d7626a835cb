{% load i18n portal static %}
<link rel="stylesheet" href="{% static 'portal/css/call.css' %}">
{# An element with data-call-states shows only in the states that it lists. #}
<dialog class="call accent-calls" id="call" aria-labelledby="call-gate">
  {# The initial focus is not on a button, so that a resident who is typing cannot answer or decline by accident. #}
  <div class="call-heading" tabindex="-1" autofocus>
    <span class="call-halo">{% icon "shield-checkmark" %}</span>
    <h2 class="title" id="call-gate">{% translate "Gatehouse call" %}</h2>
    <p class="text-secondary">{{ complex.name }} · {% translate "Gatehouse call" %}</p>
    <p aria-live="polite">
      <span class="pill" data-call-states="ringing microphone-denied" hidden>{% translate "Incoming call" %}</span>
      <span class="pill" data-call-states="connecting" hidden>{% translate "Connecting the call…" %}</span>
      <span class="pill" data-call-states="connected" hidden>{% translate "In call" %}</span>
      <span class="pill accent-neutral" data-call-states="ended" hidden>{% translate "Call ended" %}</span>
      <span class="pill accent-warning" data-call-states="missed" hidden>{% translate "Missed call" %}</span>
      <span class="pill accent-danger" data-call-states="failed" hidden>{% translate "The call did not connect" %}</span>
    </p>
    <p class="heading call-timer" id="call-timer" role="timer" data-call-states="connected" hidden></p>
  </div>
  <div class="call-footer stack">
    <div data-call-states="microphone-denied" hidden>
      {% include "portal/_banner.html" with text=_("Allow the microphone for this site in your browser, then answer again.") accent="warning" icon_name="mic-off" %}
    </div>
    <div class="call-controls" data-call-states="ringing microphone-denied" hidden>
      <button class="call-control call-control-end" id="call-decline" type="button"><span>{% icon "close" %}</span>{% translate "Decline" %}</button>
      <button class="call-control call-control-answer" id="call-answer" type="button"><span>{% icon "call" %}</span>{% translate "Answer" %}</button>
    </div>
    <div class="call-controls" data-call-states="connecting connected" hidden>
      <button class="call-control" id="call-mute" type="button" aria-pressed="false" data-call-states="connected"><span>{% icon "mic-off" %}</span>{% translate "Mute" %}</button>
      <button class="call-control call-control-end" id="call-end" type="button"><span>{% icon "call" %}</span>{% translate "Hang up" %}</button>
    </div>
    <button class="button button-outline" type="button" data-closes-dialog data-call-states="ended missed failed" hidden>{% translate "Close" %}</button>
  </div>
  <audio id="call-ringtone" src="{% static 'portal/sounds/ringtone.wav' %}" loop></audio>
  <audio id="call-audio" autoplay></audio>
</dialog>
<script type="module" src="{% static 'portal/js/call.js' %}"></script>
