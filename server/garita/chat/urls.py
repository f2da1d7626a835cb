from django.urls import path

from garita.chat import views

urlpatterns = [
    path("chat/threads", views.ThreadListView.as_view()),
    path("chat/threads/<uuid:id>", views.ThreadDetailView.as_view()),
    path("chat/threads/<uuid:id>/messages", views.MessageListView.as_view()),
    path("chat/unread", views.UnreadSummaryView.as_view()),
]
