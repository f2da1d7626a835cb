from django.urls import path

from garita.visits.views import VisitExitView, VisitListView, VisitPhotoView, VisitView

urlpatterns = [
    path("visits", VisitListView.as_view()),
    path("visits/<uuid:id>", VisitView.as_view()),
    path("visits/<uuid:id>/exit", VisitExitView.as_view()),
    path("visits/<uuid:id>/photos/<str:type>", VisitPhotoView.as_view()),
]
