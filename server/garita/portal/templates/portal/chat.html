{% extends "portal/resident_base.html" %}
{% load i18n portal static %}

{% block title %}{% translate "Gatehouse" %}{% endblock %}
{% block accent %}accent-chat{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'portal/css/chat.css' %}">
  <script type="module" src="{% static 'portal/js/chatPage.js' %}"></script>
{% endblock %}

{% block header %}{% include "portal/_header.html" with title=_("Gatehouse") subtitle=resident.unit.complex.name %}{% endblock %}

{% block content %}
  <div class="offline-banner">
    {% include "portal/_banner.html" with text=_("Connection needed. Reconnecting…") accent="warning" icon_name="cloud-offline-outline" %}
  </div>
  <div
    class="chat-scroller"
    id="thread"
    role="log"
    tabindex="0"
    aria-label="{% translate 'Conversation' %}"
    data-thread-id="{{ thread.id }}"
    data-resident-id="{{ resident.id }}"
    data-messages-url="{% url 'portal:chat-messages' %}"
    data-upload-url="{% url 'portal:chat-photo-upload' %}"
    data-csrf-token="{{ csrf_token }}"
  >
    {% include "portal/_message_page.html" %}
    <button class="button button-tint" id="older-button" hidden>{% translate "Show earlier" %}</button>
    <div id="load-error-banner" hidden>{% include "portal/_banner.html" with text=_("Could not load earlier messages. Try again.") %}</div>
    <div class="empty-state">
      {% include "portal/_notice.html" with icon_name="chatbubbles-outline" title=_("No messages yet") text=_("Write to the guard on duty. Everyone who lives in your unit sees this chat.") %}
    </div>
  </div>

  <template id="pending-message">
    <li class="message message-outgoing">
      <div class="message-bubble">
        {% include "portal/_photo.html" with class="message-photo" %}
        <p class="message-text"></p>
        <p class="message-meta">
          <span data-state="sending">{% translate "Sending…" %}</span>
          <span data-state="sent">{% translate "Sent" %}</span>
          <span data-state="failed">{% translate "Not sent" %}</span>
        </p>
      </div>
      <button class="message-retry" data-state="failed"><span class="message-error"></span>{% icon "refresh" %}{% translate "Retry" %}</button>
    </li>
  </template>
{% endblock %}

{% block footer %}
  <footer class="page-footer">
    <form class="composer stack">
      <div id="photo-error-banner" hidden>{% include "portal/_banner.html" with text=_("That file is not a photo that this browser can open.") %}</div>
      <div class="card row" id="attachment" hidden>
        <img class="icon-tile" alt="">
        <p class="row-body row-title">{% translate "Photo attached" %}</p>
        <button class="icon-button" type="button" aria-label="{% translate 'Remove photo' %}">{% icon "close" %}</button>
      </div>
      <div class="inline-controls">
        <label class="icon-button file-button">
          {% icon "camera-outline" %}
          <input type="file" name="photo" accept="image/*" aria-label="{% translate 'Attach a photo' %}">
        </label>
        <textarea name="text" rows="1" maxlength="{{ max_message_length }}" placeholder="{% translate 'Message' %}" aria-label="{% translate 'Message' %}"></textarea>
        <button class="icon-button icon-button-filled" name="send" aria-label="{% translate 'Send' %}" disabled>{% icon "arrow-up" %}</button>
      </div>
    </form>
  </footer>
{% endblock %}

{% block dialogs %}{% include "portal/_photo_sheet.html" %}{% endblock %}
