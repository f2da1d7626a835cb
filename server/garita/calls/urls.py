from django.urls import path

from garita.calls import views

urlpatterns = [
    path("calls", views.CallListView.as_view()),
    path("calls/<uuid:id>", views.CallDetailView.as_view()),
    path("calls/<uuid:id>/end", views.CallEndView.as_view()),
]
