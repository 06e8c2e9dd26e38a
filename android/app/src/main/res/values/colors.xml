<resources>
    <!-- The values of the same names in src/theme/colors.ts. -->
    <color name="background">#FCFBF8</color>
    <color name="heading">#0A285A</color>
</resources>
