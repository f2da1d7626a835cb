{% load i18n portal %}
<ul class="stack" id="messages"{% if has_older_messages %} data-has-older{% endif %}>
  {% for message in chat_messages reversed %}
    <li class="message{% if message.sender == 'resident' %} message-outgoing{% endif %}" id="{{ message.id }}" data-sent-at="{{ message.sent_at|date:'U.u' }}">
      <p class="label message-day" data-date="{{ message.sent_at|date:'Y-m-d' }}"{% ifchanged message.sent_at|date %}{% else %} hidden{% endifchanged %}>{{ message.sent_at|format_day }}</p>
      <div class="message-bubble">
        {% if message.photo.is_expired %}
          <p><em>{% translate "This photo has expired." %}</em></p>
        {% elif message.photo %}
          {% url "portal:chat-photo" message.photo_id as photo_url %}
          {% include "portal/_photo.html" with class="message-photo" %}
        {% endif %}
        <p class="message-text">{{ message.text }}</p>
        <p class="message-meta"{% if message.sender == "gate" and not message.read_at %} data-unread{% endif %}>
          {{ message.sender_name.split.0 }} · {{ message.sent_at|time:"H:i" }}
          {% if message.sender == "resident" %}· {% if message.read_at %}{% translate "Read" %}{% else %}{% translate "Sent" %}{% endif %}{% endif %}
        </p>
      </div>
    </li>
  {% endfor %}
</ul>
