from django.urls import path

from garita.parcels import views

urlpatterns = [
    path("parcels", views.ParcelListView.as_view()),
    path("parcels/<uuid:id>", views.ParcelDetailView.as_view()),
    path("parcels/<uuid:id>/deliver", views.ParcelDeliveryView.as_view()),
    path("parcels/<uuid:id>/reassign", views.ParcelReassignmentView.as_view()),
    path("parcels/<uuid:id>/photo", views.ParcelPhotoView.as_view()),
]
