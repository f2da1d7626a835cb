from django.urls import path

from garita.passes.views import PassListView

urlpatterns = [path("passes", PassListView.as_view())]
